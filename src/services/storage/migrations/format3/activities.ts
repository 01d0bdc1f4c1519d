// An activity is offered only while some visit has it, so a corrected typo goes.
export const ACTIVITIES = `
  DELETE FROM recentActivities WHERE label NOT IN (SELECT activity FROM visits);

  CREATE TRIGGER corrected_activity_goes AFTER UPDATE OF activity ON visits
  WHEN OLD.activity != NEW.activity AND OLD.activity IN (SELECT label FROM recentActivities)
  BEGIN
    DELETE FROM recentActivities
    WHERE label = OLD.activity AND NOT EXISTS (SELECT 1 FROM visits WHERE activity = OLD.activity);
  END`;
