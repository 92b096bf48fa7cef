import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsFollowed, toggleFollow } from '../../store/follows'

/** Returns the props of the IconButton that follows or unfollows a station. The filled star has `followedColor`. */
export function useFollowAction(stationId, followedColor) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isFollowed = useSelector(state => selectIsFollowed(state, stationId))
  const onPress = () => dispatch(toggleFollow(stationId))
  return isFollowed
    ? { icon: 'star', label: t('station.unfollow'), color: followedColor, onPress }
    : { icon: 'star-outline', label: t('station.follow'), onPress }
}
