from django.urls import path

from dito.proposals import views

urlpatterns = [path("proposals/<uuid:id>/cancel", views.CancelProposalView.as_view())]
