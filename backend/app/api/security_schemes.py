"""The kinds of caller. Each has its own bearer scheme, by which the OpenAPI file is grouped."""

from dataclasses import dataclass

from fastapi.security import HTTPBearer

from app.core.errors import (
    BusinessRequiredError,
    CodedError,
    CompanySuspendedError,
    OwnerRequiredError,
    RateLimitedError,
    UnauthenticatedError,
)


@dataclass(frozen=True)
class CallerGroup:
    tag: str
    scheme: HTTPBearer
    errors: list[type[CodedError]]


MERCHANT = CallerGroup(
    "Storefront or member",
    HTTPBearer(scheme_name="Merchant", description="An API token, or a member's sign-in token."),
    [UnauthenticatedError, BusinessRequiredError, RateLimitedError],
)
COMPANY = CallerGroup(
    "Delivery company",
    HTTPBearer(scheme_name="DeliveryCompany", description="The key that the operator issued."),
    [UnauthenticatedError, CompanySuspendedError],
)
OWNER = CallerGroup(
    "Owner",
    HTTPBearer(scheme_name="Owner", description="The sign-in token of a business's owner."),
    [UnauthenticatedError, BusinessRequiredError, OwnerRequiredError],
)
MEMBER = CallerGroup(
    "Member",
    HTTPBearer(scheme_name="Member", description="The sign-in token of an owner or staff."),
    [UnauthenticatedError, BusinessRequiredError],
)
ACCOUNT = CallerGroup(
    "Signed-in account",
    HTTPBearer(scheme_name="Account", description="Any sign-in token."),
    [UnauthenticatedError],
)

CALLER_GROUPS = [MERCHANT, COMPANY, OWNER, MEMBER, ACCOUNT]
PUBLIC_GROUP = "Anyone"
