import {wallExited} from '../../../entities/DailyUsage';
import {isCallPackage} from '../../../entities/Device';
import {isQuizPassed, quizClosed, selectQuiz} from '../../../entities/Quiz';
import {getWallQuizTarget, type Wall, wallSet} from '../../../entities/Wall';
import {openGatingQuiz} from '../../StudyQuiz';

export function isSameWall(first: Wall | null, second: Wall | null): boolean {
  return first?.reason === second?.reason && first?.packageName === second?.packageName;
}

/** A dark screen or a call interrupts a wall; only a move to another app is an exit. */
function hasUserLeft({device}: RootState, wall: Wall): boolean {
  const {packageName, adjacentPackages} = device.foreground;
  return (
    packageName !== null &&
    ![packageName, ...adjacentPackages].includes(wall.packageName) &&
    !isCallPackage(packageName, device.systemPackages)
  );
}

function closeWall(wall: Wall): AppThunk {
  return (dispatch, getState) => {
    const target = getWallQuizTarget(wall);
    if (target && isQuizPassed(selectQuiz(getState(), target))) {
      dispatch(quizClosed(target));
    } else if (wall.reason !== 'uninstall' && hasUserLeft(getState(), wall)) {
      dispatch(wallExited());
    }
  };
}

/** Tells the native side first, so that the app is covered before any question loads. */
export function presentWall(wall: Wall | null): AppThunk {
  return (dispatch, getState, {bridge}) => {
    if (wall) {
      bridge.showWall(wall.reason, wall.packageName);
    } else {
      bridge.hideWall();
    }
    const previousWall = getState().wall.current;
    if (!isSameWall(previousWall, wall)) {
      if (previousWall) {
        dispatch(closeWall(previousWall));
      }
      dispatch(wallSet(wall));
    }
    const target = getWallQuizTarget(wall);
    if (target) {
      dispatch(openGatingQuiz(target));
    }
  };
}
