from django.urls import include, path

from dito.tabs import entry_views, settlement_views, views

tab_patterns = [
    path("rename", views.RenameTabView.as_view()),
    path("members", views.MemberListView.as_view()),
    path("members/<uuid:member_id>/remove", views.RemoveMemberView.as_view()),
    path("events", entry_views.EventListView.as_view()),
    path("entries", entry_views.EntryListView.as_view()),
    path("entries/<uuid:entry_id>", entry_views.EntryView.as_view()),
    path("entries/<uuid:entry_id>/delete", entry_views.DeleteEntryView.as_view()),
    path("entries/<uuid:entry_id>/restore", entry_views.RestoreEntryView.as_view()),
    path("expenses", entry_views.ExpenseListView.as_view()),
    path("expenses/preview", entry_views.ExpensePreviewView.as_view()),
    path("expenses/<uuid:expense_id>", entry_views.ExpenseView.as_view()),
    path("expenses/<uuid:expense_id>/dispute", entry_views.DisputeShareView.as_view()),
    path("expenses/<uuid:expense_id>/accept", entry_views.AcceptShareView.as_view()),
    path("plan", settlement_views.PlanView.as_view()),
    path("settlements", settlement_views.SettlementView.as_view()),
    path("settlements/preview", settlement_views.SettlementPreviewView.as_view()),
    path("requests", settlement_views.SettlementRequestView.as_view()),
    path("repayments", settlement_views.RepaymentView.as_view()),
]

urlpatterns = [
    path("tabs", views.TabListView.as_view()),
    path("tabs/<uuid:id>", views.TabView.as_view()),
    path("tabs/<uuid:id>/", include(tab_patterns)),
    path("splits", entry_views.ContactSplitView.as_view()),
    path("splits/preview", entry_views.ContactSplitPreviewView.as_view()),
]
