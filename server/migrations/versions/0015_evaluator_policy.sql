-- The condition on facility_id spares an admin the list of everyone in the facility.
ALTER POLICY evaluator_all ON evaluations USING (
    evaluator_id = (SELECT get_current_staff_id())
    AND (
        facility_id = (SELECT get_administered_facility_id())
        OR staff_id IN (SELECT list_managed_staff_ids())
    )
);
