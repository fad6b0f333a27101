CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION '% on % rejected: the audit log is append-only', TG_OP, TG_TABLE_NAME;
END
$$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
	FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
--> statement-breakpoint
-- DELETE stays possible here, because an account purge removes the personal records.
CREATE TRIGGER append_only BEFORE UPDATE OR TRUNCATE ON audit_personal
	FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
