from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import Context, MemberCaller, OwnerCaller, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import RecordNotFoundError
from app.repositories.customers import read_customer_page
from app.schemas.base import Page
from app.schemas.customers import CustomerInput, CustomerQuery, CustomerResponse
from app.services.customers import add_customer, edit_customer, remove_customer

router = APIRouter(prefix="/customers")


@router.get("")
async def list_customers(
    session: Transaction, member: MemberCaller, query: Annotated[CustomerQuery, Query()]
) -> Page[CustomerResponse]:
    """Lists the most recently used customers first."""
    return await read_customer_page(session, member.business_id, query)


@router.post("", status_code=201)
async def create_customer(
    context: Context, session: Transaction, member: MemberCaller, body: CustomerInput
) -> CustomerResponse:
    customer = await add_customer(session, member.business_id, body, context.clock())
    return CustomerResponse.model_validate(customer)


@router.put("/{customer_id}", responses=describe_errors(RecordNotFoundError))
async def update_customer(
    session: Transaction, owner: OwnerCaller, customer_id: UUID, body: CustomerInput
) -> CustomerResponse:
    customer = await edit_customer(session, owner.business_id, customer_id, body)
    return CustomerResponse.model_validate(customer)


@router.delete("/{customer_id}", status_code=204, responses=describe_errors(RecordNotFoundError))
async def delete_customer(session: Transaction, owner: OwnerCaller, customer_id: UUID) -> None:
    """Past orders keep their copy of the name, phone and address."""
    await remove_customer(session, owner.business_id, customer_id)
