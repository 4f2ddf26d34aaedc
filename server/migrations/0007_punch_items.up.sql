-- A punch item is open while done_at is NULL. It has no task_id until its trade has an unfinished task.
-- walk_photo_ids names the photos of the walk item from which it was made.
CREATE TABLE punch_items (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    turn_id uuid NOT NULL,
    task_id uuid,
    description text NOT NULL,
    trade text NOT NULL CHECK (trade IN ('maintenance', 'cleaning', 'carpet', 'paint', 'inspection', 'other')),
    resident_damage boolean NOT NULL DEFAULT false,
    walk_photo_ids uuid[] NOT NULL DEFAULT '{}',
    created_by uuid NOT NULL DEFAULT get_user_id() REFERENCES users,
    created_at timestamptz NOT NULL,
    done_by uuid REFERENCES users,
    done_at timestamptz,
    FOREIGN KEY (turn_id, org_id, property_id) REFERENCES turns (id, org_id, property_id),
    FOREIGN KEY (turn_id, task_id) REFERENCES tasks (turn_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX punch_items_turn_id ON punch_items (turn_id);

GRANT SELECT, INSERT, UPDATE ON punch_items TO turnstead_system;
GRANT SELECT ON punch_items TO turnstead_manager, turnstead_worker;
CALL enable_property_policies('punch_items');

-- The subquery sees only the worker's own tasks. The inspection's assignee reads every item of the turn.
CREATE POLICY worker_access ON punch_items TO turnstead_worker USING (
    EXISTS (
        SELECT FROM tasks
        WHERE tasks.turn_id = punch_items.turn_id AND (tasks.id = punch_items.task_id OR tasks.trade = 'inspection')
    )
);
