const KEY = 'session';

export const readToken = async () => localStorage.getItem(KEY);

export const writeToken = async (token: string | null) =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);

// Another tab signed in or out, and this one must not keep showing the old account.
window.addEventListener('storage', ({ key }) => key === KEY && window.location.reload());
