/** The colours of Google's logo, which its branding rules fix in both themes. */
export const GOOGLE_COLORS = { blue: '#4285F4', green: '#34A853', yellow: '#FBBC05', red: '#EA4335' };
