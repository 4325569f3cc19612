export const formatAnswerRate = (t, { percent, usualDays }) =>
  usualDays ? t('openings:answerRate', { percent, count: usualDays }) : t('openings:noAnswers');
