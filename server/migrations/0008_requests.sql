-- The centre is left out on purpose: a person's leave cannot overlap anywhere.
ALTER TABLE requests ADD CONSTRAINT requests_leave_no_overlap
  EXCLUDE USING gist (requester WITH =, daterange(leave_from, leave_to, '[]') WITH &&)
  WHERE (kind = 'leave' AND status IN ('pending', 'approved'));
