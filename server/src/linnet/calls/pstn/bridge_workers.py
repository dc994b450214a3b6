"""One thread per bridge, so that a slow gateway request delays only its own call."""

from threading import Event, Thread
from uuid import UUID

import structlog
from flask import Flask

from linnet.calls.pstn.bridge_reconciler import BridgeReconciler

logger = structlog.get_logger()


class BridgeWorkers:
    """A worker acts only when woken, so it stops while the controller lacks its lock."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._wake_events: dict[UUID, Event] = {}

    def wake_worker(self, bridge_id: UUID) -> None:
        wake_event = self._wake_events.get(bridge_id)
        if wake_event is None:
            wake_event = self._wake_events[bridge_id] = Event()
            Thread(
                target=self._run_worker, args=(bridge_id, wake_event), daemon=True
            ).start()
        wake_event.set()

    def _run_worker(self, bridge_id: UUID, wake_event: Event) -> None:
        reconciler = BridgeReconciler(bridge_id, on_change=wake_event.set)
        while not reconciler.is_closed:
            wake_event.wait()
            wake_event.clear()
            try:
                with self._app.app_context():
                    reconciler.reconcile_bridge()
            except Exception:
                logger.exception(
                    "bridge_reconciliation_failed", bridge_id=str(bridge_id)
                )
        del self._wake_events[bridge_id]
