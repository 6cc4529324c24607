from apiflask import APIBlueprint

from koyomi.auth.bearer import bearer_auth, get_current_session
from koyomi.errors import ErrorCode
from koyomi.openapi import declare_errors
from koyomi.subscriptions.schemas import ReceiptSubmission, SubscriptionState
from koyomi.subscriptions.service import get_subscription_state, redeem_receipt

blueprint = APIBlueprint("subscriptions", __name__)


@blueprint.post("/subscription/receipts")
@blueprint.auth_required(bearer_auth)
@blueprint.input(ReceiptSubmission, arg_name="body")
@blueprint.output(SubscriptionState)
@blueprint.doc(extensions=declare_errors(ErrorCode.INVALID_RECEIPT, ErrorCode.STORE_UNAVAILABLE))
def submit_receipt(body: ReceiptSubmission) -> SubscriptionState:
    """Verify a store receipt and return the resulting subscription.

    A receipt never shortens a period that another purchase or a grant paid for. A purchase
    belongs to the last account that submitted it.
    """
    user_id = get_current_session().user_id
    redeem_receipt(user_id, body.store, body.receipt)
    return get_subscription_state(user_id)
