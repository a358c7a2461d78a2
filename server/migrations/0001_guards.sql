-- What the schema files cannot express.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE bookings
  ADD CONSTRAINT bookings_tutor_overlap
    EXCLUDE USING gist (tutor_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (status <> 'cancelled'),
  ADD CONSTRAINT bookings_student_overlap
    EXCLUDE USING gist (student_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (status <> 'cancelled');
--> statement-breakpoint
ALTER TABLE students
  ADD CONSTRAINT students_delegated_by_a_parent FOREIGN KEY (user_id, delegated_by) REFERENCES links (student_id, parent_id);
--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Rows of % are never changed or deleted', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_is_final BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE FUNCTION record_calendar_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed uuid;
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'users' THEN changed := NEW.id;
    WHEN 'tutors' THEN changed := NEW.user_id;
    ELSE changed := NEW.tutor_id;
  END CASE;
  INSERT INTO calendar_changes VALUES (changed, pg_current_xact_id())
  ON CONFLICT (tutor_id) DO UPDATE SET changed_in = excluded.changed_in
  WHERE calendar_changes.changed_in <> excluded.changed_in;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER calendar_change AFTER UPDATE OF name ON users
  FOR EACH ROW WHEN (NEW.role = 'tutor') EXECUTE FUNCTION record_calendar_change();
--> statement-breakpoint
CREATE TRIGGER calendar_change AFTER INSERT OR UPDATE ON tutors
  FOR EACH ROW EXECUTE FUNCTION record_calendar_change();
--> statement-breakpoint
CREATE TRIGGER calendar_change AFTER INSERT OR UPDATE OF starts_at, status ON bookings
  FOR EACH ROW WHEN (NEW.status IN ('booked', 'cancelled')) EXECUTE FUNCTION record_calendar_change();
--> statement-breakpoint
CREATE TRIGGER calendar_change AFTER INSERT OR UPDATE ON series
  FOR EACH ROW EXECUTE FUNCTION record_calendar_change();
--> statement-breakpoint
INSERT INTO agency DEFAULT VALUES;
--> statement-breakpoint
CREATE TRIGGER audit_log_is_final BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- A name as the back office sorts and searches it: no case, accents or apostrophes, and hyphens as spaces.
CREATE FUNCTION search_form(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(regexp_replace(regexp_replace(normalize(name, NFKD), '[\u0300-\u036f''\u2019]', '', 'g'), '[\s-]+', ' ', 'g'));
--> statement-breakpoint
CREATE INDEX users_by_name ON users (role, (search_form(name) COLLATE "C"), id);
--> statement-breakpoint
CREATE INDEX users_by_later_names ON users ((substring(search_form(name) FROM ' (.*)') COLLATE "C"));
--> statement-breakpoint
CREATE INDEX users_by_last_name ON users ((split_part(search_form(name), ' ', -1) COLLATE "C"));
--> statement-breakpoint
CREATE INDEX users_by_email ON users ((email COLLATE "C"));
--> statement-breakpoint
CREATE INDEX ledger_by_date ON ledger (created_at, id) WHERE type NOT IN ('hold', 'release');
--> statement-breakpoint
CREATE INDEX purchases_by_date ON purchases (created_at, number);
--> statement-breakpoint
CREATE INDEX purchases_by_price ON purchases (price_minor, created_at) WHERE method = 'transfer';
--> statement-breakpoint
CREATE INDEX reports_answered ON reports (created_at) WHERE status <> 'open';
