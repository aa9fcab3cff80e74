"""The review queue of the operations console."""

from collections.abc import Iterator
from typing import Any, cast
from uuid import UUID

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import FileResponse, Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import URLPattern, path

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.kyc.countries import COUNTRY_NAMES
from dito.kyc.decisions import review_submission
from dito.kyc.models import MAX_REASON_LENGTH, AuditAction, Submission, SubmissionState
from dito.kyc.verifier import Outcome, Verdict

PHOTO_LABELS = {"id_photo": "ID document", "selfie": "Selfie"}


class DecisionForm(forms.Form):
    outcome = forms.ChoiceField(choices=[(o, o) for o in (Outcome.VERIFIED, Outcome.REJECTED)])
    reason = forms.CharField(
        required=False, max_length=MAX_REASON_LENGTH, widget=forms.Textarea({"rows": 3})
    )

    def clean_reason(self) -> str:
        reason: str = self.cleaned_data["reason"]
        if self.cleaned_data.get("outcome") == Outcome.REJECTED and not reason:
            raise forms.ValidationError("Give the user a reason for the rejection.")
        return reason

    def build_verdict(self) -> Verdict:
        return Verdict(Outcome(self.cleaned_data["outcome"]), self.cleaned_data["reason"])


class StateFilter(admin.SimpleListFilter):
    """Shows the submissions that wait for review unless another state is chosen."""

    title = parameter_name = "state"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, Any]]:
        return [*SubmissionState.choices, ("all", "All")]

    def value(self) -> str:
        return super().value() or SubmissionState.IN_REVIEW

    def choices(self, changelist: Any) -> Iterator[Any]:
        _built_in_all_choice, *choices = super().choices(changelist)
        yield from choices

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        return queryset if self.value() == "all" else queryset.filter(state=self.value())


@admin.register(Submission)
class SubmissionAdmin(admin.ModelAdmin):
    list_display = ["legal_name", "user", "country", "state", "created_at"]
    list_filter = [StateFilter]
    list_select_related = ["user"]
    search_fields = ["legal_name", "=user__email"]
    ordering = ["created_at"]
    show_facets = admin.ShowFacets.NEVER

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def get_urls(self) -> list[URLPattern]:
        photo_view = self.admin_site.admin_view(self.serve_photo)
        photo_url = path("<uuid:id>/photos/<str:field_name>/", photo_view, name="kyc_photo")
        return [photo_url, *super().get_urls()]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return super().changelist_view(request, {"title": "Review queue"})

    def change_view(
        self, request: HttpRequest, object_id: str, form_url: str = "", extra_context: Any = None
    ) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        submission = self.get_object(request, object_id)
        if submission is None:
            raise Http404
        form = DecisionForm(request.POST if request.method == "POST" else None)
        if form.is_valid():
            self.record_decision(request, submission, form.build_verdict())
            return redirect("admin:kyc_submission_changelist")
        is_in_review = submission.state == SubmissionState.IN_REVIEW
        context = {
            **self.admin_site.each_context(request),
            "title": submission.legal_name,
            "submission": submission,
            "country_name": COUNTRY_NAMES.get(submission.country, submission.country),
            "photo_labels": PHOTO_LABELS,
            "earlier_submissions": submission.user.kyc_submissions.filter(
                created_at__lt=submission.created_at
            ).order_by("-created_at"),
            "audit_events": submission.audit_events.select_related("actor"),
            "form": form if is_in_review and self.has_change_permission(request) else None,
        }
        return render(request, "kyc/review.html", context)

    def record_decision(
        self, request: HttpRequest, submission: Submission, verdict: Verdict
    ) -> None:
        if not self.has_change_permission(request):
            raise PermissionDenied
        reviewer = cast(User, request.user)
        try:
            review_submission(reviewer=reviewer, submission_id=submission.id, verdict=verdict)
        except RefusalError as refusal:
            messages.error(request, refusal.message)
        else:
            messages.success(request, f"{submission.legal_name} is {verdict.outcome}.")

    def serve_photo(self, request: HttpRequest, id: UUID, field_name: str) -> Any:
        if not self.has_view_permission(request):
            raise PermissionDenied
        if field_name not in PHOTO_LABELS:
            raise Http404
        submission = get_object_or_404(Submission, id=id)
        submission.audit_events.create(
            actor=cast(User, request.user),
            action=AuditAction.PHOTO_VIEWED,
            detail=PHOTO_LABELS[field_name],
        )
        return FileResponse(getattr(submission, field_name).open("rb"), content_type="image/jpeg")
