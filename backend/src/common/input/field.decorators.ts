import {
  findTextProblem,
  isLocalDate,
  isLocalTime,
  type TextProblem,
  type TextRule,
} from '@homebell/domain';
import { applyDecorators, type Type as Class } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform, Type } from 'class-transformer';
import {
  ArrayMaxSize,
  ArrayMinSize,
  IsArray,
  IsBoolean,
  IsIn,
  IsInt,
  IsNumber,
  IsObject,
  IsOptional,
  IsUUID,
  Max,
  Min,
  ValidateBy,
  ValidateNested,
} from 'class-validator';
import { isExists } from 'date-fns';

interface FieldOptions {
  /** It may be left out. Null counts as left out. */
  optional?: boolean;
  /** It may be left out, or be null to clear its value. */
  nullable?: boolean;
  /** It is a list of such values. */
  list?: Range;
  /** What OpenAPI says of it, in place of its plain type. */
  schema?: ApiPropertyOptions;
}

interface Range {
  min: number;
  max: number;
}

/** Validates a DTO's property and describes it in OpenAPI. */
function field(schema: ApiPropertyOptions, options: FieldOptions, ...rules: PropertyDecorator[]) {
  const { optional, nullable, list } = options;
  const shape = {
    required: !optional && !nullable,
    nullable,
    ...(list && { isArray: true, minItems: list.min, maxItems: list.max }),
  };
  return applyDecorators(
    ApiProperty({ ...(options.schema ?? schema), ...shape } as ApiPropertyOptions),
    ...(optional ? [Transform(({ value }): unknown => value ?? undefined)] : []),
    ...(optional || nullable ? [IsOptional()] : []),
    ...(list ? [IsArray(), ArrayMinSize(list.min), ArrayMaxSize(list.max)] : []),
    ...rules,
  );
}

const eachOf = (options: FieldOptions) => ({ each: Boolean(options.list) });

/** Rewrites a string, or each string of a list, and leaves anything else to be refused. */
function Tidy(tidy: (text: string) => string) {
  const tidyOne = (value: unknown) => (typeof value === 'string' ? tidy(value) : value);
  return Transform(({ value }) => (Array.isArray(value) ? value.map(tidyOne) : tidyOne(value)));
}

/** A string in which `findProblem` finds none. A problem is worded to follow the field's name. */
export function CheckedField(
  findProblem: (text: string) => string | null,
  options: FieldOptions = {},
) {
  const problemOf = (value: unknown) => {
    if (value === undefined) return 'is required';
    return typeof value === 'string' ? findProblem(value) : 'must be text';
  };
  const rule = ValidateBy({
    name: 'checked',
    validator: {
      validate: (value) => problemOf(value) === null,
      defaultMessage: (checked) => `$property ${problemOf(checked?.value)}`,
    },
  });
  return field(
    { type: String },
    options,
    Tidy((text) => text.trim()),
    rule,
  );
}

export function TextField(rule: TextRule, options?: FieldOptions) {
  const wording: Record<TextProblem, string> = {
    required: 'is required',
    tooLong: `must be at most ${rule.maxLength} characters`,
    unreadable: 'holds a character that is not text',
  };
  const findProblem = (text: string) => {
    const problem = findTextProblem(text, rule);
    return problem && wording[problem];
  };
  return CheckedField(findProblem, {
    ...options,
    schema: { type: String, maxLength: rule.maxLength },
  });
}

/** The zone is required: without one, the instant would depend on where the server stands. */
const INSTANT = /^(20\d\d)-(\d\d)-(\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export function isInstant(text: string): boolean {
  const [, year, month, day] = INSTANT.exec(text) ?? [];
  // Date.parse alone would take 30 February for a day in March.
  return isExists(Number(year), Number(month) - 1, Number(day)) && !Number.isNaN(Date.parse(text));
}

export const DateField = (options?: FieldOptions) =>
  CheckedField((text) => (isLocalDate(text) ? null : 'must be a date like 2027-03-15'), {
    ...options,
    schema: { type: String, format: 'date' },
  });

export const TimeField = (options?: FieldOptions) =>
  CheckedField((text) => (isLocalTime(text) ? null : 'must be a time like 07:30'), {
    ...options,
    schema: { type: String, example: '07:30' },
  });

export const InstantField = (options?: FieldOptions) =>
  CheckedField(
    (text) => (isInstant(text) ? null : 'must be an instant like 2027-03-15T07:30:00Z'),
    { ...options, schema: { type: String, format: 'date-time' } },
  );

export const IdField = (options: FieldOptions = {}) =>
  field(
    { type: String, format: 'uuid' },
    options,
    Tidy((id) => id.toLowerCase()),
    IsUUID('loose', eachOf(options)),
  );

export const BooleanField = (options: FieldOptions = {}) =>
  field({ type: Boolean }, options, IsBoolean());

export const NumberField = ({ min, max }: Range, options: FieldOptions = {}) =>
  field(
    { type: Number, minimum: min, maximum: max },
    options,
    IsNumber({}, { message: '$property must be a number' }),
    Min(min),
    Max(max),
  );

export const IntegerField = ({ min, max }: Range, options: FieldOptions = {}) =>
  field({ type: 'integer', minimum: min, maximum: max }, options, IsInt(), Min(min), Max(max));

export const LatitudeField = (options?: FieldOptions) =>
  NumberField({ min: -90, max: 90 }, options);

export const LongitudeField = (options?: FieldOptions) =>
  NumberField({ min: -180, max: 180 }, options);

export const ChoiceField = (choices: readonly (string | number)[], options: FieldOptions = {}) =>
  field({ enum: [...choices] }, options, IsIn(choices, eachOf(options)));

export const NestedField = (shape: Class, options: FieldOptions = {}) =>
  field(
    { type: shape },
    options,
    Type(() => shape),
    IsObject(eachOf(options)),
    ValidateNested(),
  );
