/** The host could not be reached at all. Nothing is wrong with the package, so its state stays as it was. */
export class Unreachable extends Error {}

/** Why a package failed, in words for the user. */
export class PackageFailure extends Error {}
