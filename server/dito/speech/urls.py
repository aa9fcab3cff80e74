from django.urls import path

from dito.speech import views

urlpatterns = [path("assistant/transcribe", views.TranscriptionView.as_view())]
