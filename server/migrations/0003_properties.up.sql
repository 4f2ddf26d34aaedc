-- working_days holds weekday numbers, 0 for Sunday to 6 for Saturday.
CREATE TABLE properties (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organizations,
    name text NOT NULL,
    time_zone text NOT NULL,
    target_days integer NOT NULL DEFAULT 7 CHECK (target_days > 0),
    address text NOT NULL DEFAULT '',
    entry_instructions text NOT NULL DEFAULT '',
    contact_phone text NOT NULL DEFAULT '',
    working_days integer[] NOT NULL DEFAULT '{1,2,3,4,5}'
        CHECK (cardinality(working_days) > 0 AND working_days <@ '{0,1,2,3,4,5,6}'),
    non_working_dates date[] NOT NULL DEFAULT '{}',
    archived boolean NOT NULL DEFAULT false,
    deleted_at timestamptz,
    UNIQUE (org_id, id)
);

CREATE TABLE units (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    number text NOT NULL,
    floor_plan text NOT NULL DEFAULT '',
    market_rent_cents integer NOT NULL CHECK (market_rent_cents >= 0),
    archived boolean NOT NULL DEFAULT false,
    deleted_at timestamptz,
    UNIQUE (id, org_id, property_id),
    FOREIGN KEY (org_id, property_id) REFERENCES properties (org_id, id)
);
CREATE UNIQUE INDEX units_unique_number ON units (property_id, lower(number)) WHERE deleted_at IS NULL;
CREATE INDEX units_active ON units (property_id, org_id) WHERE deleted_at IS NULL AND NOT archived;

-- The names under which imported files listed a property, so that the next import finds it again.
CREATE TABLE property_aliases (
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    normalized_name text NOT NULL,
    used_at timestamptz NOT NULL DEFAULT get_current_time(),
    PRIMARY KEY (org_id, property_id, normalized_name),
    FOREIGN KEY (org_id, property_id) REFERENCES properties (org_id, id)
);

GRANT SELECT, INSERT, UPDATE ON properties, units, property_aliases TO turnstead_manager, turnstead_system;
CALL enable_property_policies('properties', 'id');
CALL enable_property_policies('units');
CALL enable_property_policies('property_aliases');

GRANT SELECT (id, org_id, time_zone) ON properties TO turnstead_jobs;
CREATE POLICY jobs_access ON properties FOR SELECT TO turnstead_jobs USING (true);

CREATE FUNCTION get_local_date(instant timestamptz, time_zone text) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT (instant AT TIME ZONE time_zone)::date
$$;
