from django.urls import path

from dito.fx import views

urlpatterns = [
    path("currencies", views.CurrencyListView.as_view()),
    path("quotes", views.QuoteListView.as_view()),
]
