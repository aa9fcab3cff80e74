from unittest.mock import Mock

from dito.contacts.models import Contact
from dito.core.jobs import enqueue_after_commit, enqueue_batches


def test_batches_hold_every_id_once(user, monkeypatch):
    monkeypatch.setattr("dito.core.jobs.BATCH_SIZE", 2)
    rows = Contact.objects.bulk_create([Contact(owner=user, name="Alex") for _ in range(5)])
    ids = sorted(str(row.id) for row in rows)
    task = Mock()

    enqueue_batches(task, Contact.objects.order_by("id"))

    assert [call.args[0] for call in task.delay.call_args_list] == [ids[:2], ids[2:4], ids[4:]]


def test_task_is_not_queued_before_the_commit(db):
    task = Mock()

    enqueue_after_commit(task, "argument")

    task.delay.assert_not_called()


def test_broker_failure_after_the_commit_is_not_raised(db, django_capture_on_commit_callbacks):
    task = Mock(**{"delay.side_effect": ConnectionError})

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_after_commit(task, "argument")

    task.delay.assert_called_once_with("argument")
