import pytest
from fastapi.routing import iter_route_contexts

from app.factory import build_api
from tests.route_table import ROUTE_RULES

ROUTES = [
    route
    for route in iter_route_contexts(build_api().routes)
    if route.methods and route.path != "/openapi.json"
]
SUCCESS = "2xx"
# An offer is open to all companies, so the company that lost it is told so.
OFFER_ROUTE_NAMES = ("create_status_event", "update_position")


def predict_outcome(route, caller):
    rule = ROUTE_RULES[route.name]
    role = caller.removeprefix("other_")
    if role not in rule.callers:
        return 403 if role == "staff" and "owner" in rule.callers else 401
    if caller != role and "_id}" in route.path:
        return 409 if route.name in OFFER_ROUTE_NAMES else 404
    return rule.refusal or SUCCESS


def test_every_route_has_a_rule():
    assert {route.name for route in ROUTES} == set(ROUTE_RULES)


@pytest.fixture
def clients(
    anonymous_client,
    other_owner_client,
    other_company_client,
    storefront_client,
    company_client,
    staff_client,
    owner_client,
):
    """The owner is last, because the owner's request may delete the record."""
    return {
        "anonymous": anonymous_client,
        "other_owner": other_owner_client,
        "other_company": other_company_client,
        "storefront": storefront_client,
        "company": company_client,
        "staff": staff_client,
        "owner": owner_client,
    }


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.name)
async def test_route_admits_only_its_callers(route, clients, path_parameters):
    rule = ROUTE_RULES[route.name]
    [method] = route.methods
    outcomes = {}

    for caller, client in clients.items():
        url = client.base_url.join(route.path.format(**path_parameters))
        response = await client.request(
            method, url, json=rule.json, files=rule.file and {"file": rule.file}
        )
        outcomes[caller] = SUCCESS if response.is_success else response.status_code

    assert outcomes == {caller: predict_outcome(route, caller) for caller in clients}
