"""One LISTEN connection per process, fanned out to the subscribers of each business."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg

from tillstead.core.settings import get_settings
from tillstead.events.publishing import EVENT_CHANNEL, LiveEvent

RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_EVENT_COUNT = 1000

logger = logging.getLogger(__name__)


class Subscription:
    def __init__(self) -> None:
        self.events: list[LiveEvent] = []
        self.wakeup = asyncio.Event()
        # True once an event may have been missed. The client must then reconnect and refetch.
        self.is_interrupted = False

    def add_event(self, event: LiveEvent) -> None:
        if len(self.events) < MAX_QUEUED_EVENT_COUNT:
            self.events.append(event)
            self.wakeup.set()
        else:
            self.interrupt()

    def interrupt(self) -> None:
        self.is_interrupted = True
        self.wakeup.set()

    def take_events(self) -> list[LiveEvent]:
        self.wakeup.clear()
        events, self.events = self.events, []
        return events


class EventListener:
    def __init__(self) -> None:
        self.subscriptions: dict[UUID, set[Subscription]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, business_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions.setdefault(business_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[business_id].remove(subscription)

    async def dispatch_notifications(self) -> None:
        url = str(get_settings().database_url)
        async with await psycopg.AsyncConnection.connect(
            url, autocommit=True, connect_timeout=5, keepalives_idle=30
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self.is_listening.set()
            async for notification in connection.notifies():
                event = LiveEvent.model_validate_json(notification.payload)
                for subscription in self.subscriptions.get(event.business_id, ()):
                    subscription.add_event(event)

    async def run_forever(self) -> None:
        while True:
            try:
                await self.dispatch_notifications()
            except psycopg.OperationalError as error:
                logger.warning("event listener lost its connection: %s", type(error).__name__)
            self.is_listening.clear()
            for subscription in set().union(*self.subscriptions.values()):
                subscription.interrupt()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_event_listener(_: object) -> AsyncIterator[dict[str, EventListener]]:
    """The application's lifespan. It puts the listener in each connection's `state`."""
    listener = EventListener()
    task = asyncio.create_task(listener.run_forever())
    try:
        yield {"event_listener": listener}
    finally:
        task.cancel()
        await asyncio.wait([task])
