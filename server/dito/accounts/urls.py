from django.urls import path

from dito.accounts import views

urlpatterns = [
    path("auth/code", views.SendCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.MeView.as_view()),
    path("sessions", views.SessionListView.as_view()),
    path("sessions/<uuid:id>", views.SessionView.as_view()),
]
