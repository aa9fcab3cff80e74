from django.urls import path

from dito.contacts import views

urlpatterns = [
    path("contacts", views.ContactListView.as_view()),
    path("contacts/lookup", views.HandleOwnerView.as_view()),
    path("contacts/<uuid:id>", views.ContactView.as_view()),
]
