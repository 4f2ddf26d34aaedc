-- A row exists only once its file is stored. The pending and failed states exist only on the phone.
-- phase says whether the photo shows its owner before or after the work.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    turn_id uuid NOT NULL,
    owner_type text NOT NULL CHECK (owner_type IN ('task', 'walk', 'punch')),
    owner_id uuid NOT NULL,
    phase text CHECK (phase IN ('before', 'after')),
    storage_key text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    taken_by uuid NOT NULL DEFAULT get_user_id() REFERENCES users,
    taken_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT get_current_time(),
    FOREIGN KEY (turn_id, org_id, property_id) REFERENCES turns (id, org_id, property_id)
);
CREATE INDEX photos_turn_id ON photos (turn_id);
CREATE INDEX photos_owner_id ON photos (owner_id);

GRANT SELECT, INSERT ON photos TO turnstead_system;
GRANT SELECT ON photos TO turnstead_manager, turnstead_worker;
CALL enable_property_policies('photos');

-- Each subquery is itself limited by its table's worker policy.
CREATE POLICY worker_access ON photos TO turnstead_worker USING (
    CASE owner_type
        WHEN 'task' THEN EXISTS (SELECT FROM tasks WHERE tasks.id = photos.owner_id)
        WHEN 'punch' THEN EXISTS (SELECT FROM punch_items WHERE punch_items.id = photos.owner_id)
        WHEN 'walk' THEN EXISTS (SELECT FROM walks WHERE walks.id = photos.owner_id) OR EXISTS (
            SELECT FROM punch_items
            WHERE punch_items.turn_id = photos.turn_id AND photos.id = ANY (punch_items.walk_photo_ids)
        )
    END
);
