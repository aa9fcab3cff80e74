from django.urls import path

from config.urls import handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev import job_views, views

__all__ = ["handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production_urlpatterns,
    path("dev/users", views.UserListView.as_view()),
    path("dev/jobs/pix", job_views.PixJobView.as_view()),
    path("dev/jobs/recurring", job_views.RecurringJobView.as_view()),
    path("dev/jobs/savings", job_views.SavingsJobView.as_view()),
    path("dev/jobs/payments", job_views.PaymentsJobView.as_view()),
    path("dev/reviewers", views.ReviewerListView.as_view()),
    path("dev/emails", views.EmailListView.as_view()),
]
