from django.urls import path

from dito.recurring import views

urlpatterns = [
    path("recurring", views.ScheduleListView.as_view()),
    path("recurring/preview", views.SchedulePreviewView.as_view()),
    path("recurring/<uuid:id>", views.ScheduleView.as_view()),
    path("recurring/<uuid:id>/runs", views.RunListView.as_view()),
    path("recurring/<uuid:id>/pause", views.PauseScheduleView.as_view()),
    path("recurring/<uuid:id>/resume", views.ResumeScheduleView.as_view()),
    path("recurring/<uuid:id>/dismiss", views.DismissFailureView.as_view()),
    path("recurring/<uuid:id>/retry", views.RetryView.as_view()),
    path("recurring/<uuid:id>/retry/preview", views.RetryPreviewView.as_view()),
]
