from django.urls import path

from dito.savings import views

urlpatterns = [
    path("savings", views.SavingsView.as_view()),
    path("savings/history", views.HistoryView.as_view()),
    path("savings/terms", views.render_terms, name="savings-terms"),
    path("savings/terms/accept", views.AcceptTermsView.as_view()),
    path("savings/deposits", views.DepositView.as_view()),
    path("savings/deposits/preview", views.DepositPreviewView.as_view()),
    path("savings/withdrawals", views.WithdrawalView.as_view()),
    path("savings/withdrawals/preview", views.WithdrawalPreviewView.as_view()),
]
