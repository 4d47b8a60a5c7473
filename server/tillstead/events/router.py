"""The /events WebSocket.

The client sends `{token}` first. The server answers `{entity: "ready"}`, and then sends
`{entity, entityId}` for each change that the member may see.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from tillstead.auth.principals import load_session_principal
from tillstead.auth.tokens import InvalidTokenError, decode_auth_session_id
from tillstead.core.database import begin_transaction, get_connection_semaphore
from tillstead.core.schemas import RequestModel
from tillstead.events.listener import EventListener, Subscription
from tillstead.events.visibility import Recipient, is_event_visible
from tillstead.members.models import Member
from tillstead.members.visibility import build_member_filter

HANDSHAKE_TIMEOUT_SECONDS = 10
# An idle connection checks its token this often. It is also checked before each delivery.
TOKEN_CHECK_INTERVAL_SECONDS = 30
BATCH_INTERVAL_SECONDS = 0.25
INVALID_TOKEN_CLOSE_CODE = 4401
# An event of these entities can change what its recipient may see.
ACCESS_ENTITIES = ("member", "pos")

router = APIRouter()


class Handshake(RequestModel):
    token: str


def query_recipient(token: str) -> Recipient:
    auth_session_id = decode_auth_session_id(token)
    with begin_transaction(is_read_only=True) as session:
        principal = load_session_principal(session, auth_session_id)
        member_ids = session.scalars(select(Member.id).where(build_member_filter(principal)))
        return Recipient(principal, frozenset(member_ids))


async def load_recipient(token: str) -> Recipient:
    async with get_connection_semaphore():
        return await run_in_threadpool(query_recipient, token)


async def deliver_events(websocket: WebSocket, token: str, subscription: Subscription) -> None:
    recipient = await load_recipient(token)
    await websocket.send_json({"entity": "ready", "entityId": None})
    while not subscription.is_interrupted:
        with suppress(TimeoutError):
            await asyncio.wait_for(subscription.wakeup.wait(), TOKEN_CHECK_INTERVAL_SECONDS)
        events = subscription.take_events()
        is_relevant = any(
            event.entity in ACCESS_ENTITIES or is_event_visible(recipient, event)
            for event in events
        )
        if subscription.is_interrupted or (events and not is_relevant):
            continue
        recipient = await load_recipient(token)
        for event in events:
            if is_event_visible(recipient, event):
                entity_id = event.entity_id and str(event.entity_id)
                await websocket.send_json({"entity": event.entity, "entityId": entity_id})
        await asyncio.sleep(BATCH_INTERVAL_SECONDS)


async def serve_connection(websocket: WebSocket, listener: EventListener) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        first_message = await websocket.receive()
        token = Handshake.model_validate_json(first_message.get("text") or "").token
        business_id = (await load_recipient(token)).principal.business_id
        await listener.is_listening.wait()
    with listener.subscribe(business_id) as subscription:
        # The client sends nothing more, so the next message is its disconnect.
        disconnect = asyncio.create_task(websocket.receive())
        disconnect.add_done_callback(lambda _: subscription.interrupt())
        try:
            await deliver_events(websocket, token, subscription)
        finally:
            disconnect.cancel()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = status.WS_1013_TRY_AGAIN_LATER
    try:
        with suppress(TimeoutError, OperationalError, WebSocketDisconnect):
            await serve_connection(websocket, websocket.state.event_listener)
    except (InvalidTokenError, ValidationError):
        close_code = INVALID_TOKEN_CLOSE_CODE
    if WebSocketState.DISCONNECTED not in (websocket.client_state, websocket.application_state):
        await websocket.close(close_code)
