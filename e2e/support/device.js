export const PHONE = { width: 360, height: 740 };
export const TABLET = { width: 1180, height: 820 };

// Runs in the page. Only once: a reload must find what the app itself has stored since.
const storeSignIn = ({ tokens, teamId }) => {
    if (!location.host || localStorage.getItem('seeded')) return;
    localStorage.setItem('seeded', 'yes');
    localStorage.setItem('session.tokens', JSON.stringify(tokens));
    localStorage.setItem('persist:settings', JSON.stringify({ teamId: JSON.stringify(teamId) }));
};

/** Makes a browser context start signed in, from the answer to a sign-in, with a team chosen. */
export const seedDevice = (context, { accessToken, refreshToken, user }, teamId = null) => {
    const tokens = { accessToken, refreshToken, accountId: user.id, refreshAt: Number.MAX_SAFE_INTEGER };
    return context.addInitScript(storeSignIn, { tokens, teamId });
};
