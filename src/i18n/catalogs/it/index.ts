import backup from './backup.json';
import core from './core.json';
import importing from './importing.json';
import jobs from './jobs.json';
import reports from './reports.json';
import search from './search.json';
import settings from './settings.json';
import sharing from './sharing.json';

export default {
  ...core,
  ...jobs,
  ...reports,
  ...settings,
  ...search,
  ...sharing,
  ...backup,
  ...importing,
};
