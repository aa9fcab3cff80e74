from django.urls import path

from dito.assistant import views

urlpatterns = [
    path("assistant/messages", views.MessageListView.as_view()),
    path("assistant/suggestions", views.SuggestionListView.as_view()),
]
