from django.urls import path

from dito.account_closure import views

urlpatterns = [path("deletion-request", views.DeletionRequestView.as_view())]
