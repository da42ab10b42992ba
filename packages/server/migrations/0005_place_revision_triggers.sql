-- Edits take turns until they commit, which keeps revision numbers in commit order.
-- This is the lock that an import starts with. A second one could deadlock with it.
CREATE FUNCTION lock_places() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('import'));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER lock_places BEFORE INSERT OR UPDATE OR DELETE ON places
FOR EACH STATEMENT EXECUTE FUNCTION lock_places();
--> statement-breakpoint
CREATE FUNCTION add_place_revision(place places) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  revision place_revisions;
BEGIN
  INSERT INTO place_revisions (venue_id) VALUES (place.venue_id) RETURNING * INTO revision;
  INSERT INTO place_changes (place_id, venue_id, revision_id, revision_number)
  VALUES (place.id, place.venue_id, revision.id, revision.number)
  ON CONFLICT (place_id, venue_id)
  DO UPDATE SET revision_id = revision.id, revision_number = revision.number;
END $$;
--> statement-breakpoint
-- OLD is null for an insert, and NEW for a delete.
CREATE FUNCTION track_place_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF to_jsonb(OLD) = to_jsonb(NEW) THEN
    RETURN NULL;
  END IF;
  -- The venue that showed the place: it is changed, hidden, moved or deleted.
  IF OLD.active THEN
    PERFORM add_place_revision(OLD);
  END IF;
  -- A venue that did not show it before.
  IF NEW.active AND (OLD.active IS NOT TRUE OR OLD.venue_id <> NEW.venue_id) THEN
    PERFORM add_place_revision(NEW);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER track_place_change AFTER INSERT OR UPDATE OR DELETE ON places
FOR EACH ROW EXECUTE FUNCTION track_place_change();
--> statement-breakpoint
-- Places stored before this migration get their first revision.
SELECT add_place_revision(places) FROM places ORDER BY id;
