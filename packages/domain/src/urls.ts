/** The browser app's own paths lie below this one, so they never collide with the API's. */
export const WEB_APP_PATH = '/app/';

/** Where the issuer sends someone back to once they have signed in. */
export const PHONE_RETURN_ADDRESS = 'drivinglessonstaxi://signed-in';
export const WEB_RETURN_PATH = `${WEB_APP_PATH}signed-in`;

export const uploadPath = (id: string): string => `/uploads/${id}`;
