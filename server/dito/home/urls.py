from django.urls import path

from dito.home import views

urlpatterns = [
    path("home", views.HomeView.as_view()),
    path("balances", views.BalanceListView.as_view()),
]
