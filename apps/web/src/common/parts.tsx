import type { Tone } from '@homebell/ui/tokens';
import { mdiAlertOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import markUrl from './mark.svg';
import classes from './parts.module.css';

export function Mark({ size }: { size: number }) {
  return <img src={markUrl} alt="" width={size} height={size} />;
}

/** Decoration: the text beside it carries the meaning. `path` comes from @mdi/js. */
export function Icon({ path, size = 20 }: { path: string; size?: number }) {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} className={classes.icon}>
      <path d={path} />
    </svg>
  );
}

export interface Look {
  icon: string;
  tone: Tone;
}

export function IconTile({ icon, tone, size = 40 }: Look & { size?: number }) {
  return (
    <span data-tone={tone} className={classes.tile} style={{ width: size, height: size }}>
      <Icon path={icon} size={size * 0.55} />
    </span>
  );
}

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({ name, photoUrl, size = 40 }: AvatarProps) {
  const [initial = ''] = name;
  const style = { width: size, height: size, fontSize: size * 0.44 };
  if (photoUrl) return <img src={photoUrl} alt="" className={classes.avatar} style={style} />;
  return (
    <span aria-hidden data-tone="action" className={classes.avatar} style={style}>
      {initial.toUpperCase()}
    </span>
  );
}

export function Plate({ plate }: { plate: string }) {
  return <span className={classes.plate}>{plate}</span>;
}

export function Banner(props: Partial<Look> & { children: ReactNode }) {
  const { tone = 'attention', icon = mdiAlertOutline, children } = props;
  return (
    <div role={tone === 'danger' ? 'alert' : 'status'} data-tone={tone} className={classes.banner}>
      <Icon path={icon} />
      <div>{children}</div>
    </div>
  );
}

export interface StateMessageProps extends Look {
  title: string;
  message: string;
  /** `h1` where it is all that the page shows. */
  as?: 'h1' | 'h2';
  children?: ReactNode;
}

/** Stands in for content when there is none. */
export function StateMessage({
  title,
  message,
  as: Heading = 'h2',
  children,
  ...look
}: StateMessageProps) {
  return (
    <div className={classes.state}>
      <IconTile {...look} size={64} />
      <Heading>{title}</Heading>
      <p>{message}</p>
      {children}
    </div>
  );
}
