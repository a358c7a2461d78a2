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
