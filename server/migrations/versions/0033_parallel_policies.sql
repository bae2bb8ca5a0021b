-- PostgreSQL 15 treats a subquery without FROM as unsafe in a parallel worker, so IN (SELECT f())
-- made the shift-fill chart scan a year's assignments serially. This allows the same rows.
ALTER POLICY reader_select ON published_assignments USING (
    facility_id = (SELECT get_administered_facility_id())
    OR department_id = ANY ((SELECT get_managed_department_ids())::uuid[])
    OR shift_id IN (SELECT * FROM list_own_published_shift_ids())
);
