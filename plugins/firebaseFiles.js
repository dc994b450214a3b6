const android = process.env.GOOGLE_SERVICES_JSON;
const ios = process.env.GOOGLE_SERVICE_INFO_PLIST;

if (Boolean(android) !== Boolean(ios)) {
  throw new Error(
    "Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST, or neither",
  );
}

/** The paths of Firebase's configuration files, or null for a build without Firebase. */
module.exports = android ? { android, ios } : null;
