import classes from './map.module.css';

export function NoMap() {
  return (
    <p className={classes.noMap}>The map can't be shown. The rest of this page still works.</p>
  );
}
