import type { Context } from "../context.ts";
import { storeFile } from "../files/creation.ts";
import type { StoredFile } from "../files/schemas.ts";
import { getFile } from "../files/service.ts";
import { ApiError } from "../http/errors.ts";
import { isPosterFile, updateCompetition } from "./repository.ts";
import type { Competition } from "./schemas.ts";
import { getHostCompetition } from "./service.ts";

/** Wide enough for the largest phones, at about a tenth of a print file's size. */
const MAX_SIZE = { width: 1440, height: 2040 };
const MAX_INPUT_PIXELS = 100_000_000;

/** `image` is a path or the bytes. The file cleanup job removes the poster that this replaces. */
export async function setPoster(
  context: Context,
  hostId: string,
  competitionId: string,
  image: string | Buffer,
): Promise<Competition> {
  const file = await storeFile(context, {
    owner: { hostId },
    purpose: "poster",
    name: "poster.jpg",
    content: await resizePoster(image),
  });
  return context.database.transaction(() => {
    const competition = {
      ...getHostCompetition(context, hostId, competitionId),
      posterUrl: null,
      posterFileId: file.id,
    };
    updateCompetition(context.database, competition);
    return competition;
  });
}

export function getPosterFile(context: Context, fileId: string): StoredFile {
  if (!isPosterFile(context.database, fileId))
    throw new ApiError("not_found", `Poster ${fileId} was not found`);
  return getFile(context, fileId);
}

/** Outputs JPEG, which every link preview shows, without metadata such as a photograph's location. */
async function resizePoster(image: string | Buffer): Promise<Buffer> {
  // Few processes resize a poster, and loading sharp would slow every start.
  const { default: sharp } = await import("sharp");
  try {
    return await sharp(image, { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize({ ...MAX_SIZE, fit: "inside", withoutEnlargement: true })
      .flatten({ background: "#ffffff" })
      .jpeg({ quality: 85, chromaSubsampling: "4:4:4" })
      .toBuffer();
  } catch {
    throw new ApiError(
      "file_type_unsupported",
      `file must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}
