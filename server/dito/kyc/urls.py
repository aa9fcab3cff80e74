from django.urls import path

from dito.kyc import views

urlpatterns = [
    path("kyc", views.VerificationView.as_view()),
    path("countries", views.CountryListView.as_view()),
]
