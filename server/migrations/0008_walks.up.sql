CREATE TABLE walks (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    turn_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('pre_move_out', 'move_out', 'final')),
    walked_by uuid NOT NULL DEFAULT get_user_id() REFERENCES users,
    walked_at timestamptz NOT NULL,
    FOREIGN KEY (turn_id, org_id, property_id) REFERENCES turns (id, org_id, property_id)
);
CREATE INDEX walks_turn_id ON walks (turn_id);

-- photo_ids names the item's photos, which the phone uploads after the walk.
CREATE TABLE walk_items (
    walk_id uuid NOT NULL REFERENCES walks,
    position integer NOT NULL,
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    room text NOT NULL,
    item text NOT NULL,
    condition text NOT NULL CHECK (condition IN ('good', 'needs_work', 'replace')),
    note text NOT NULL,
    resident_damage boolean NOT NULL,
    photo_ids uuid[] NOT NULL,
    PRIMARY KEY (walk_id, position)
);

GRANT SELECT, INSERT ON walks, walk_items TO turnstead_system;
GRANT SELECT ON walks, walk_items TO turnstead_manager, turnstead_worker;
CALL enable_property_policies('walks');
CALL enable_property_policies('walk_items');
CREATE POLICY worker_access ON walks TO turnstead_worker USING (org_id = get_org_id() AND walked_by = get_user_id());
CREATE POLICY worker_access ON walk_items TO turnstead_worker
    USING (EXISTS (SELECT FROM walks WHERE walks.id = walk_items.walk_id));

-- The rooms of the latest walk of each floor plan.
CREATE TABLE floor_plan_rooms (
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    floor_plan text NOT NULL,
    rooms text[] NOT NULL,
    walked_at timestamptz NOT NULL,
    PRIMARY KEY (property_id, floor_plan),
    FOREIGN KEY (org_id, property_id) REFERENCES properties (org_id, id)
);

GRANT SELECT, INSERT, UPDATE ON floor_plan_rooms TO turnstead_system;
GRANT SELECT ON floor_plan_rooms TO turnstead_manager;
CALL enable_property_policies('floor_plan_rooms');
