from django.urls import path

from dito.payments import activity_views, request_views, views

urlpatterns = [
    path("transactions", views.TransactionListView.as_view()),
    path("transactions/preview", views.TransactionPreviewView.as_view()),
    path("transactions/statement", activity_views.StatementView.as_view()),
    path("transactions/<uuid:id>", activity_views.TransactionView.as_view()),
    path("actions/resolve", views.ResolveActionView.as_view()),
    path("limits", views.LimitsView.as_view()),
    path("requests", request_views.RequestListView.as_view()),
    path("requests/preview", request_views.RequestPreviewView.as_view()),
    path("requests/<uuid:id>", request_views.RequestView.as_view()),
    path("requests/<uuid:id>/preview", request_views.RequestPaymentPreviewView.as_view()),
    path("requests/<uuid:id>/pay", request_views.PayRequestView.as_view()),
    path("requests/<uuid:id>/decline", request_views.DeclineRequestView.as_view()),
    path("requests/<uuid:id>/cancel", request_views.CancelRequestView.as_view()),
    path("requests/<uuid:id>/remind", request_views.RemindRequestView.as_view()),
]
