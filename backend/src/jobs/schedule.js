/** Cron patterns, in UTC. A run happens once, however many processes there are. */
export const SCHEDULE = {
  checkReadiness: '10 9 * * *',
  closeExpiredOpenings: '0 * * * *',
  deleteExpiredData: '30 * * * *',
  flushOutbox: '* * * * *',
  lapseConfirmations: '10 0 * * *',
  planAlerts: '* * * * *',
  planDailyMail: '10 7 * * *',
  planUnreadMail: '*/5 * * * *',
  unlockAbandonedJobs: '* * * * *',
};
