from django.urls import path

from dito.pix import views

urlpatterns = [
    path("pix", views.OverviewView.as_view()),
    path("pix/setup", views.SetupView.as_view()),
    path("pix/keys/detect", views.KeyDetectionView.as_view()),
    path("pix/parse", views.ParseListView.as_view()),
    path("pix/parse/<uuid:id>", views.ParseView.as_view()),
    path("pix/payments", views.PaymentListView.as_view()),
    path("pix/payments/preview", views.PaymentPreviewView.as_view()),
    path("pix/payments/<uuid:id>", views.PaymentView.as_view()),
    path("pix/payments/<uuid:id>/note", views.PaymentNoteView.as_view()),
]
