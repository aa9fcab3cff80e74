from django.urls import path

from dito.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notification-settings", views.NotificationSettingsView.as_view()),
    path("push-tokens", views.PushTokenView.as_view()),
]
