-- Roles are cluster-wide, so another database may have created them or be creating them now.
--   anonymous  the pool's startup role; no tables
--   auth       sign-in, profiles and joining, across organizations
--   jobs       narrow cross-organization reads that find pending background work
--   manager    a pm or sm, limited to one organization and the membership's properties
--   worker     a tech or vendor, limited to their own tasks
--   system     the side effects of an authorized change, limited to one organization
DO $$
DECLARE
    role_name text;
BEGIN
    FOREACH role_name IN ARRAY ARRAY[
        'turnstead_anonymous', 'turnstead_auth', 'turnstead_jobs',
        'turnstead_manager', 'turnstead_worker', 'turnstead_system'
    ] LOOP
        IF to_regrole(role_name) IS NULL THEN
            BEGIN
                EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
            EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
            END;
        END IF;
        -- A login without CREATEROLE works once an administrator has granted it the roles.
        IF NOT pg_has_role(role_name, 'USAGE') THEN
            BEGIN
                EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
            EXCEPTION WHEN unique_violation THEN NULL;
            END;
        END IF;
    END LOOP;
END
$$;

-- A setting that an earlier transaction defined reads as '' afterwards, hence nullif.
CREATE FUNCTION get_org_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT nullif(current_setting('turnstead.org_id', true), '')::uuid
$$;

CREATE FUNCTION get_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT nullif(current_setting('turnstead.user_id', true), '')::uuid
$$;

CREATE FUNCTION get_current_time() RETURNS timestamptz LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT nullif(current_setting('turnstead.current_time', true), '')::timestamptz
$$;

CREATE FUNCTION manages_all_properties() RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT coalesce(current_setting('turnstead.all_properties', true) = 'true', false)
$$;

-- Empty for workers, whose access follows their tasks.
CREATE FUNCTION get_managed_property_ids() RETURNS uuid[] LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT nullif(current_setting('turnstead.property_ids', true), '')::uuid[]
$$;

-- Enables row-level security on target_table with the two policies that most tables share: the
-- system role reaches its organization's rows, and a manager the rows of the managed properties.
-- The scalar subqueries make PostgreSQL read each setting once per statement instead of per row.
CREATE PROCEDURE enable_property_policies(target_table regclass, property_column text DEFAULT 'property_id')
LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target_table);
    EXECUTE format(
        'CREATE POLICY system_access ON %s TO turnstead_system USING (org_id = (SELECT get_org_id()))',
        target_table);
    EXECUTE format(
        'CREATE POLICY manager_access ON %s TO turnstead_manager USING (
            org_id = (SELECT get_org_id())
            AND ((SELECT manages_all_properties()) OR %I = ANY ((SELECT get_managed_property_ids())::uuid[])))',
        target_table, property_column);
END
$$;
