import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../../../common/errors/operator.error.ts';
import { holdsArea, MANIFEST_FILE } from '../area.ts';

/** Inside the area's folder, because a rename can't cross from one disk to another. */
function makeWorkDir(areaDir: string): string {
  try {
    mkdirSync(areaDir, { recursive: true });
    return mkdtempSync(join(areaDir, '.import-'));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `AREA_DIR (${areaDir}) must be a folder that you can write to (${code}).`,
    );
  }
}

/** The manifest goes last, so a folder that has one has everything else. */
function moveIn(draftDir: string, areaDir: string, oldDir: string): void {
  const parts = readdirSync(draftDir).filter((part) => part !== MANIFEST_FILE);
  const inTheWay = parts.filter((part) => existsSync(join(areaDir, part)));
  if (inTheWay.length > 0 && !holdsArea(areaDir)) {
    throw new OperatorError(
      `AREA_DIR (${areaDir}) holds no area, and importing would overwrite its ${inTheWay.join(', ')}. Choose another folder.`,
    );
  }
  for (const part of inTheWay) renameSync(join(areaDir, part), join(oldDir, part));
  for (const part of [...parts, MANIFEST_FILE])
    renameSync(join(draftDir, part), join(areaDir, part));
}

/** Builds an area aside, and swaps it in once it is whole. Other files in the folder stay. */
export async function replaceArea(
  areaDir: string,
  build: (draftDir: string) => Promise<void>,
): Promise<void> {
  const workDir = makeWorkDir(areaDir);
  try {
    const draftDir = join(workDir, 'draft');
    mkdirSync(draftDir);
    await build(draftDir);
    moveIn(draftDir, areaDir, workDir);
  } finally {
    rmSync(workDir, { recursive: true });
  }
}
