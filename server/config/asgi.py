from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

http_application = get_asgi_application()

# The consumer imports models, which need the app registry that the call above loads.
from dito.notifications.consumers import LiveUpdatesConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": http_application,
        "websocket": URLRouter([path("live", LiveUpdatesConsumer.as_asgi())]),
    }
)
