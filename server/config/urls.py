from django.contrib import admin
from django.urls import include, path

from dito.accounts.console_login import ThrottledLoginForm
from dito.core.health import get_health, get_readiness

admin.site.site_header = admin.site.site_title = "Dito operations"
admin.site.site_url = None
admin.site.login_form = ThrottledLoginForm

urlpatterns = [
    path("console/", admin.site.urls),
    path("health", get_health),
    path("ready", get_readiness),
    path("", include("dito.home.urls")),
    path("", include("dito.payments.urls")),
    path("", include("dito.accounts.urls")),
    path("", include("dito.notifications.urls")),
    path("", include("dito.fx.urls")),
    path("", include("dito.kyc.urls")),
    path("", include("dito.account_closure.urls")),
    path("", include("dito.funding.urls")),
    path("", include("dito.pix.urls")),
    path("", include("dito.tabs.urls")),
    path("", include("dito.contacts.urls")),
    path("", include("dito.proposals.urls")),
    path("", include("dito.recurring.urls")),
    path("", include("dito.savings.urls")),
    path("", include("dito.speech.urls")),
    path("", include("dito.assistant.urls")),
]

handler404 = "dito.core.exception_handler.render_not_found"
handler500 = "dito.core.exception_handler.render_server_error"
