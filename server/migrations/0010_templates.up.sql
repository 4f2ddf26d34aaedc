-- The default template is the first by is_default and then sequence_number, so one always exists.
CREATE TABLE templates (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organizations,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    name text NOT NULL,
    is_default boolean NOT NULL DEFAULT false,
    UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX templates_unique_name ON templates (org_id, lower(name));

-- working_day_offset counts the working days from move-out to the task's due date.
CREATE TABLE template_tasks (
    org_id uuid NOT NULL DEFAULT get_org_id(),
    template_id uuid NOT NULL,
    position integer NOT NULL,
    trade text NOT NULL CHECK (trade IN ('maintenance', 'cleaning', 'carpet', 'paint', 'inspection', 'other')),
    scope text NOT NULL,
    working_day_offset integer NOT NULL CHECK (working_day_offset >= 0),
    PRIMARY KEY (template_id, position),
    FOREIGN KEY (org_id, template_id) REFERENCES templates (org_id, id) ON DELETE CASCADE
);

CREATE TABLE default_assignees (
    org_id uuid NOT NULL DEFAULT get_org_id(),
    property_id uuid NOT NULL,
    trade text NOT NULL CHECK (trade IN ('maintenance', 'cleaning', 'carpet', 'paint', 'inspection', 'other')),
    assignee_id uuid NOT NULL,
    PRIMARY KEY (property_id, trade),
    FOREIGN KEY (org_id, property_id) REFERENCES properties (org_id, id),
    FOREIGN KEY (org_id, assignee_id) REFERENCES memberships (org_id, user_id)
);

GRANT SELECT, INSERT, UPDATE, DELETE ON templates TO turnstead_manager;
GRANT SELECT, INSERT, DELETE ON template_tasks, default_assignees TO turnstead_manager;
GRANT SELECT ON templates, template_tasks, default_assignees TO turnstead_system;

ALTER TABLE templates ENABLE ROW LEVEL SECURITY;
CREATE POLICY member_access ON templates TO turnstead_manager, turnstead_system USING (org_id = get_org_id());

ALTER TABLE template_tasks ENABLE ROW LEVEL SECURITY;
CREATE POLICY member_access ON template_tasks TO turnstead_manager, turnstead_system USING (org_id = get_org_id());

CALL enable_property_policies('default_assignees');

-- Gives an organization its three initial templates, in the language of its first member. Later
-- members find templates already, because the last one cannot be deleted.
CREATE FUNCTION insert_initial_templates() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    is_spanish boolean := (SELECT language = 'es' FROM users WHERE id = NEW.user_id);
    standard_id uuid := gen_random_uuid();
    light_id uuid := gen_random_uuid();
    heavy_id uuid := gen_random_uuid();
BEGIN
    IF EXISTS (SELECT FROM templates WHERE org_id = NEW.org_id) THEN
        RETURN NULL;
    END IF;

    INSERT INTO templates (id, org_id, name)
    SELECT id, NEW.org_id, CASE WHEN is_spanish THEN spanish_name ELSE english_name END
    FROM (VALUES
        (standard_id, 'Standard turn', 'Estándar'),
        (light_id, 'Light turn', 'Ligera'),
        (heavy_id, 'Heavy turn', 'A fondo')
    ) AS initial_templates (id, english_name, spanish_name);

    INSERT INTO template_tasks (org_id, template_id, position, trade, working_day_offset, scope)
    SELECT NEW.org_id, template_id, position, trade, working_day_offset,
        CASE WHEN is_spanish THEN spanish_scope ELSE english_scope END
    FROM (VALUES
        (standard_id, 0, 'maintenance', 1, '', ''),
        (standard_id, 1, 'paint', 2, 'Touch-up', 'Retoques'),
        (standard_id, 2, 'cleaning', 3, '', ''),
        (standard_id, 3, 'carpet', 4, '', ''),
        (standard_id, 4, 'inspection', 5, '', ''),
        (light_id, 0, 'maintenance', 1, '', ''),
        (light_id, 1, 'cleaning', 2, '', ''),
        (light_id, 2, 'carpet', 2, 'Spot clean', 'Quitar manchas'),
        (light_id, 3, 'inspection', 3, '', ''),
        (heavy_id, 0, 'maintenance', 1, 'Trash-out', 'Sacar basura'),
        (heavy_id, 1, 'maintenance', 3, 'Repairs', 'Reparaciones'),
        (heavy_id, 2, 'paint', 5, 'Full paint', 'Pintura completa'),
        (heavy_id, 3, 'carpet', 6, 'Replace', 'Cambiar'),
        (heavy_id, 4, 'cleaning', 7, 'Deep clean', 'Limpieza profunda'),
        (heavy_id, 5, 'inspection', 8, '', '')
    ) AS initial_tasks (template_id, position, trade, working_day_offset, english_scope, spanish_scope);
    RETURN NULL;
END
$$;

CREATE TRIGGER memberships_initial_templates AFTER INSERT ON memberships
FOR EACH ROW EXECUTE FUNCTION insert_initial_templates();
