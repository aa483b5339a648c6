import auth from './en/auth.json';
import common from './en/common.json';
import earnings from './en/earnings.json';
import editor from './en/editor.json';
import eligibility from './en/eligibility.json';
import explore from './en/explore.json';
import help from './en/help.json';
import notifications from './en/notifications.json';
import profile from './en/profile.json';
import project from './en/project.json';
import provider from './en/provider.json';
import results from './en/results.json';
import review from './en/review.json';
import tasks from './en/tasks.json';
import ui from './en/ui.json';
import work from './en/work.json';

export const englishResources = {
  auth,
  common,
  earnings,
  editor,
  eligibility,
  explore,
  help,
  notifications,
  profile,
  project,
  provider,
  results,
  review,
  tasks,
  ui,
  work,
};
