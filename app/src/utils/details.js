export const joinDetails = (details) => details.filter(Boolean).join(' · ');
