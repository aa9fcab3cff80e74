from django.urls import path

from dito.funding import views

urlpatterns = [
    path("cards", views.CardListView.as_view()),
    path("cards/<uuid:id>", views.CardView.as_view()),
    path("deposits", views.DepositListView.as_view()),
    path("deposits/preview", views.DepositPreviewView.as_view()),
    path("withdrawals", views.WithdrawalListView.as_view()),
    path("withdrawals/preview", views.WithdrawalPreviewView.as_view()),
]
