from django.db import migrations

APPLY_POSTINGS = """
CREATE FUNCTION ledger_apply_postings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    change record;
BEGIN
    -- An entry is inserted by one statement, so the new rows alone must sum to zero.
    FOR change IN
        SELECT entry_id, currency, sum(amount_minor) AS sum_minor FROM new_postings
        GROUP BY entry_id, currency HAVING sum(amount_minor) <> 0
    LOOP
        RAISE check_violation USING
            CONSTRAINT = 'entry_sums_to_zero',
            MESSAGE = concat('postings must sum to zero: entry_id=', change.entry_id,
                             ', currency=', change.currency, ', sum_minor=', change.sum_minor);
    END LOOP;

    -- Every transaction locks balances in this order, so two payments cannot deadlock.
    FOR change IN
        SELECT user_id, account, currency, sum(amount_minor) AS sum_minor FROM new_postings
        WHERE user_id IS NOT NULL
        GROUP BY user_id, account, currency ORDER BY user_id, account, currency
    LOOP
        UPDATE ledger_balance
        SET amount_minor = amount_minor + change.sum_minor, updated_at = now()
        WHERE (user_id, account, currency) = (change.user_id, change.account, change.currency);
        IF NOT FOUND THEN
            INSERT INTO ledger_balance (user_id, account, currency, amount_minor, is_closed, updated_at)
            VALUES (change.user_id, change.account, change.currency, change.sum_minor, false, now())
            ON CONFLICT (user_id, account, currency) DO UPDATE
            SET amount_minor = ledger_balance.amount_minor + change.sum_minor, updated_at = now();
        END IF;
    END LOOP;
    RETURN NULL;
END $$;

CREATE TRIGGER apply_postings AFTER INSERT ON ledger_posting
REFERENCING NEW TABLE AS new_postings
FOR EACH STATEMENT EXECUTE FUNCTION ledger_apply_postings();
"""

REJECT_POSTING_CHANGE = """
CREATE FUNCTION ledger_reject_posting_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE restrict_violation USING MESSAGE = concat('postings are append-only: id=', OLD.id);
END $$;

CREATE TRIGGER reject_posting_change BEFORE UPDATE OR DELETE ON ledger_posting
FOR EACH ROW EXECUTE FUNCTION ledger_reject_posting_change();
"""


class Migration(migrations.Migration):
    dependencies = [("ledger", "0001_initial")]

    operations = [
        migrations.RunSQL(APPLY_POSTINGS, "DROP FUNCTION ledger_apply_postings CASCADE"),
        migrations.RunSQL(
            REJECT_POSTING_CHANGE, "DROP FUNCTION ledger_reject_posting_change CASCADE"
        ),
    ]
