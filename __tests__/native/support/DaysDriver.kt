import expo.modules.daily.dayIndex
import expo.modules.daily.nextTimeOfDay
import java.time.Instant
import java.util.TimeZone

/** Reads "zone moment hour minute" lines, and prints the day's index and the next such time. */
fun main() = generateSequence(::readlnOrNull).forEach { line ->
  val (name, moment, hour, minute) = line.split(" ")
  val now = Instant.parse(moment).toEpochMilli()
  val zone = TimeZone.getTimeZone(name)
  println("${dayIndex(now, zone, 800)} ${Instant.ofEpochMilli(nextTimeOfDay(now, zone, hour.toInt(), minute.toInt()))}")
}
